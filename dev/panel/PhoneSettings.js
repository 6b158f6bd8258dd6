import Choice from './Choice';
import {PERMISSION_NAMES} from './createPhone';
import {useStoreState} from './useStoreState';

const SWITCHES = {
  isBluetoothEnabled: 'Bluetooth',
  isAirplaneMode: 'Airplane mode',
  isDark: 'Dark mode',
  hasPasscode: 'Passcode',
};

const LOCATION_MODES = {on: 'On', off: 'Off', timeout: 'No fix'};

const PhoneSettings = ({phone, isExpanded}) => {
  const state = useStoreState(phone);

  return (
    <>
      <div className="switches">
        {Object.entries(SWITCHES).map(([key, label]) => (
          <label key={key}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={event => phone.setState({[key]: event.target.checked})}
            />
            {label}
          </label>
        ))}
      </div>
      <details open={isExpanded}>
        <summary>Permissions and location</summary>
        <div className="switches">
          {PERMISSION_NAMES.map(name => (
            <label key={name}>
              <input
                type="checkbox"
                checked={state.permissions[name] === 'blocked'}
                onChange={event =>
                  phone.setPermission(name, event.target.checked ? 'blocked' : 'granted')
                }
              />
              Refuse {name}
            </label>
          ))}
        </div>
        <Choice
          label="Location"
          options={LOCATION_MODES}
          value={state.location}
          onChange={location => phone.setState({location})}
        />
      </details>
    </>
  );
};

export default PhoneSettings;
