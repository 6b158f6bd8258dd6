import Clock from './Clock';
import SystemDialog from './SystemDialog';
import {useStoreState} from './useStoreState';

const PhoneFrame = ({preview, phone}) => {
  const [width, height] = useStoreState(preview).screenSize.split('x').map(Number);
  const {appMode, dialog, isDark, isAirplaneMode, isBluetoothEnabled} = useStoreState(phone);
  const title = `Phone ${phone.id}`;

  return (
    <section className="phone" aria-label={title}>
      <h2>{title}</h2>
      <div className="screen" style={{width, height, colorScheme: isDark ? 'dark' : 'light'}}>
        {appMode !== 'killed' && <iframe name={phone.id} title={title} src="/phone/index.html" />}
        {appMode !== 'open' && (
          <div className="home-screen">
            <button onClick={() => phone.setAppMode('open')}>Open Nearkeep</button>
          </div>
        )}
        {dialog && <SystemDialog phone={phone} dialog={dialog} />}
        <div className="status-bar" aria-hidden>
          <Clock preview={preview} format={{hour: 'numeric', minute: '2-digit'}} />
          <span className="status-icons">
            {isBluetoothEnabled && <i className="bluetooth" />}
            <i className={isAirplaneMode ? 'airplane' : 'wifi'} />
            <i className="battery" />
          </span>
        </div>
        <div className="home-indicator" />
      </div>
    </section>
  );
};

export default PhoneFrame;
