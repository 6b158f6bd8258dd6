/** The notification tray of the phone whose state is in `store`. */
export const createTray = store => {
  let actionListener = null;
  let launchAction = null;

  const listOthers = id => store.getState().notifications.filter(other => other.id !== id);
  const cancel = async id => store.setState({notifications: listOthers(id)});

  return {
    notifier: {
      show: async notification => {
        if (store.getState().permissions.notifications === 'granted') {
          store.setState({notifications: [notification, ...listOthers(notification.id)]});
        }
      },
      cancel,
      cancelAll: async () => store.setState({notifications: []}),
      onAction: listener => {
        actionListener = listener;
        if (launchAction) {
          listener(launchAction);
          launchAction = null;
        }
        return () => {
          actionListener = null;
        };
      },
    },

    /** Without a process, the action waits for the next launch. */
    deliverAction: ({id, kind, data}, actionId) => {
      cancel(id);
      if (actionListener) {
        actionListener({actionId, kind, data});
      } else {
        launchAction = {actionId, kind, data};
      }
    },

    removeListener: () => {
      actionListener = null;
    },
  };
};
