import {createSlice} from '@reduxjs/toolkit';

export const connectionsSlice = createSlice({
  name: 'connections',
  initialState: {},
  reducers: {
    connectionAdded: (connections, {payload: connection}) => {
      connections[connection.id] = connection;
    },
    connectionChanged: (connections, {payload: {connectionId, changes}}) => {
      if (connectionId in connections) {
        Object.assign(connections[connectionId], changes);
      }
    },
    connectionDeleted: (connections, {payload: connectionId}) => {
      delete connections[connectionId];
    },
    pairingConfirmed: (connections, {payload: connectionId}) => {
      const {secretId, peerProfileId, peerName} = connections[connectionId].pairing;
      Object.assign(connections[connectionId], {
        state: 'active',
        secretId,
        peerProfileId,
        peerName,
        pairing: null,
      });
    },
  },
});

export const {connectionAdded, connectionChanged, connectionDeleted, pairingConfirmed} =
  connectionsSlice.actions;
