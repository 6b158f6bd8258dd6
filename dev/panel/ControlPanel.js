import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {DRIVE_LOGIN} from '../driveLogin';
import Choice from './Choice';
import Clock from './Clock';
import PhoneControls from './PhoneControls';
import {useStoreState} from './useStoreState';

const DISTANCES = {outOfRange: 'Out of range', far: 'Far', near: 'Near', veryNear: 'Very near'};
const SCREEN_SIZES = {'320x568': '320 × 568', '390x844': '390 × 844', '430x932': '430 × 932'};

const TIME_STEPS = {
  '+1 min': MINUTE_MS,
  '+5 min': 5 * MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

const ControlPanel = ({preview}) => {
  const {distance, screenSize, isBusy} = useStoreState(preview);

  return (
    <aside aria-label="Control panel">
      <section className="card">
        <header>
          <h1>Nearkeep preview</h1>
          <Clock preview={preview} format={{dateStyle: 'medium', timeStyle: 'short'}} />
        </header>
        <p className="hint">
          Press <b>Sample history</b> to see two years of use. Or set up both phones, open People
          and Add connection on each, scan both ways, and press <b>+5 min</b>.
        </p>
        <Choice
          label="Distance"
          options={DISTANCES}
          value={distance}
          onChange={preview.setDistance}
        />
        <fieldset className="row" disabled={isBusy}>
          <span>Time</span>
          {Object.entries(TIME_STEPS).map(([label, durationMs]) => (
            <button key={label} onClick={() => preview.advanceTime(durationMs)}>
              {label}
            </button>
          ))}
        </fieldset>
        <fieldset className="row" disabled={isBusy}>
          <span>Data</span>
          <button className="primary" onClick={() => preview.loadData('sample')}>
            Sample history
          </button>
          <button onClick={() => preview.loadData('large')}>10,000 moments</button>
          <button onClick={preview.resetData}>Reset</button>
        </fieldset>
        <Choice
          label="Screen"
          options={SCREEN_SIZES}
          value={screenSize}
          onChange={size => preview.setState({screenSize: size})}
        />
        {isBusy && <progress aria-label="Working" />}
      </section>
      <PhoneControls phone={preview.phones.A} />
      <PhoneControls phone={preview.phones.B} />
      <section className="card" aria-label="Backup drive">
        <h2>Backup drive</h2>
        {Object.entries(DRIVE_LOGIN).map(([name, value]) => (
          <div key={name} className="row">
            <span>{name}</span>
            <code>{value}</code>
          </div>
        ))}
      </section>
    </aside>
  );
};

export default ControlPanel;
