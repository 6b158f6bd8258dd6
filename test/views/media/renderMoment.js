import {createAppWithMoment} from '../../factories/createAppWithMoment';
import {renderApp} from '../renderApp';

/** Opens Moment detail. `prepare(app)` runs before the first render. See createAppWithMoment. */
export const renderMoment = async ({prepare, ...options} = {}) => {
  const context = await createAppWithMoment(options);
  await prepare?.(context.app);
  await renderApp(context.app, {name: 'Moment', params: {momentId: context.momentId}});
  return context;
};

export const refusePermission = ({fakes: {permissions}}, name) => {
  permissions.statuses[name] = 'denied';
  permissions.requestResults[name] = 'blocked';
};
