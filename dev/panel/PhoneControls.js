import Choice from './Choice';
import Output from './Output';
import PhoneSettings from './PhoneSettings';
import {useStoreState} from './useStoreState';

const SYSTEMS = {android: 'Android', ios: 'iOS'};

const PhoneControls = ({phone}) => {
  const {appMode, os, notifications, outputs} = useStoreState(phone);

  return (
    <section className="card" aria-label={`Phone ${phone.id} controls`}>
      <div className="row">
        <h2>Phone {phone.id}</h2>
        {appMode === 'open' ? (
          <>
            <button onClick={() => phone.setAppMode('background')}>Home</button>
            <button onClick={() => phone.setAppMode('closed')}>Close the app</button>
          </>
        ) : (
          <button onClick={() => phone.setAppMode('open')}>Open the app</button>
        )}
        <button disabled={appMode === 'killed'} onClick={() => phone.setAppMode('killed')}>
          Kill process
        </button>
      </div>
      <Choice label="System" options={SYSTEMS} value={os} onChange={phone.setOs} />
      <PhoneSettings phone={phone} />
      <ul className="tray" aria-label="Notifications">
        {notifications.map(notification => (
          <li key={notification.id}>
            <button
              className="notification"
              onClick={() => phone.pressNotification(notification, 'open')}
            >
              <b>{notification.title}</b> {notification.body}
            </button>
            {notification.kind === 'findRequest' && (
              <div className="row">
                <button onClick={() => phone.pressNotification(notification, 'allow')}>
                  Allow 15 min
                </button>
                <button onClick={() => phone.pressNotification(notification, 'decline')}>
                  Decline
                </button>
              </div>
            )}
          </li>
        ))}
      </ul>
      {outputs.map((output, index) => (
        <Output key={index} output={output} />
      ))}
    </section>
  );
};

export default PhoneControls;
