import Output from './Output';
import PhoneSettings from './PhoneSettings';
import PhotoChooser from './PhotoChooser';

const DEFAULT_TITLES = {output: 'Share or save', openFile: 'Open a file', settings: 'Settings'};

const SystemDialog = ({phone, dialog}) => {
  const {kind, title = DEFAULT_TITLES[kind], maxCount, output, close} = dialog;

  return (
    <div className="system-dialog">
      <div role="dialog" aria-label={title}>
        <h2>{title}</h2>
        {kind === 'photos' && <PhotoChooser maxCount={maxCount} onChoose={close} />}
        {kind === 'settings' && <PhoneSettings phone={phone} isExpanded />}
        {kind === 'openFile' && (
          <input type="file" aria-label="File" onChange={event => close(event.target.files[0])} />
        )}
        {kind === 'output' && (
          <>
            <Output output={output} />
            <button className="primary" onClick={() => close(true)}>
              {output.kind === 'share' ? 'Share' : 'Save'}
            </button>
          </>
        )}
        {kind === 'authenticate' && (
          <button className="primary" onClick={() => close(true)}>
            Use fingerprint
          </button>
        )}
        <button onClick={() => close(null)}>{kind === 'settings' ? 'Back' : 'Cancel'}</button>
      </div>
    </div>
  );
};

export default SystemDialog;
