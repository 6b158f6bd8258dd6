import {createAction} from '@reduxjs/toolkit';

/** The payload replaces every persisted slice: at launch, after a restore, and on deletion. */
export const stateLoaded = createAction('lifecycle/stateLoaded');

/** The payload is 'active', 'inactive' or 'background'. */
export const appStateChanged = createAction('lifecycle/appStateChanged');

/**
 * Asks each subject to evaluate its deadlines against the payload, the current time. It follows
 * loading and app state changes, precedes every sighting, and repeats on a timer.
 */
export const clockTicked = createAction('lifecycle/clockTicked');

/** The payload is the notifier's `{actionId, kind, data}`. It is dispatched after loading. */
export const notificationActionReceived = createAction('lifecycle/notificationActionReceived');
