export const LEVEL_TITLES = {far: 'Far', near: 'Near', veryNear: 'Very near'};

const STATE_TITLES = {declined: 'Declined', expired: 'Expired', stopped: 'Stopped'};

const describeCloseness = (closeness, name) =>
  ({
    searching: {title: 'Looking…', message: `Reaching ${name}’s phone.`},
    lost: {
      title: 'Signal lost',
      message: `${name} is out of range, or their phone stopped answering. Try going back.`,
    },
    far: {title: LEVEL_TITLES.far, message: 'In range, but some way off. Try another direction.'},
    near: {title: LEVEL_TITLES.near, message: 'Walk around slowly and watch it change.'},
    veryNear: {title: LEVEL_TITLES.veryNear, message: 'Almost there. Look up and around you.'},
  })[closeness];

const describeRequest = ({isAwaitingUser, deliveredAt}, name) => {
  if (isAwaitingUser) {
    return {
      title: `${name} wants to find you`,
      message: 'For 15 minutes you both see how close you are. No location is shared.',
    };
  }
  return {
    title: 'Waiting',
    message:
      deliveredAt === null
        ? `Your request goes out as soon as ${name} is in range.`
        : `${name} has your request and needs to allow it.`,
  };
};

/** Returns the sentence that says why a session ended. */
export const describeEnd = ({state, endReason, hasPeerRequested}, name) =>
  ({
    declined: {
      user: `You declined ${name}’s request.`,
      peer: `${name} declined your request.`,
      timeout: hasPeerRequested
        ? 'The request wasn’t answered within 2 minutes.'
        : `${name} didn’t answer within 2 minutes.`,
      unreachable: `${name} didn’t come in range within 2 minutes.`,
    },
    stopped: {
      user: 'You stopped Find.',
      peer: `${name} stopped Find.`,
      unreachable: `Your answer didn’t reach ${name} in time.`,
    },
    expired: {timeout: `Your 15 minutes of Find with ${name} are over.`},
  })[state][endReason];

/** Returns `{title, message}`. `closeness` is the result of selectCloseness. */
export const describeFind = (find, closeness, name) => {
  if (find.state === 'active') {
    return describeCloseness(closeness, name);
  }
  return find.state === 'requested'
    ? describeRequest(find, name)
    : {title: STATE_TITLES[find.state], message: describeEnd(find, name)};
};
