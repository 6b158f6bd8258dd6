import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {readDisplayedCode} from './readDisplayedCode';

const FOREIGN_CODE = 'https://cafe.example/menu';

const getOtherPhoneDocument = () =>
  [...window.parent.document.querySelectorAll('iframe')].find(
    iframe => iframe !== window.frameElement,
  ).contentDocument;

const QrScanner = ({isActive, onCode, style}) => {
  const [isCodeMissing, setIsCodeMissing] = useState(false);

  // Browser tests scan arbitrary text by dispatching this event.
  useEffect(() => {
    const reportCode = event => isActive && onCode(event.detail);
    window.addEventListener('scan', reportCode);
    return () => window.removeEventListener('scan', reportCode);
  }, [isActive, onCode]);

  const scanOtherPhone = async () => {
    const text = await readDisplayedCode(getOtherPhoneDocument());
    setIsCodeMissing(!text);
    if (text) {
      onCode(text);
    }
  };

  return (
    <View style={[styles.viewfinder, style]}>
      {isActive && (
        <div className="scanner">
          <button onClick={scanOtherPhone}>Scan the other phone</button>
          <button onClick={() => onCode(FOREIGN_CODE)}>Scan a foreign code</button>
          {isCodeMissing && <p role="alert">The other phone shows no code.</p>}
        </div>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {alignItems: 'center', justifyContent: 'center', backgroundColor: '#2B2523'},
});

export default QrScanner;
