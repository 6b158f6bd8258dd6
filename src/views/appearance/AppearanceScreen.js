import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {settingsChanged} from '../../redux/settings/slice';
import Card from '../components/Card';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import Text from '../components/Text';
import AppearancePreview from './AppearancePreview';
import SchemeOption from './SchemeOption';
import TextSizePicker from './TextSizePicker';

const SCHEME_TITLES = {system: 'System', light: 'Light', dark: 'Dark'};

const AppearanceScreen = () => {
  const dispatch = useDispatch();
  const {colorScheme, textScale} = useSelector(state => state.settings);

  return (
    <Screen title="Appearance">
      <SectionLabel>Theme</SectionLabel>
      <Card role="radiogroup" aria-label="Theme" style={styles.schemes}>
        {Object.entries(SCHEME_TITLES).map(([scheme, title]) => (
          <SchemeOption
            key={scheme}
            scheme={scheme}
            title={title}
            isSelected={scheme === colorScheme}
            onPress={() => dispatch(settingsChanged({colorScheme: scheme}))}
          />
        ))}
      </Card>
      <SectionLabel>Text size</SectionLabel>
      <TextSizePicker
        textScale={textScale}
        onChange={value => dispatch(settingsChanged({textScale: value}))}
      />
      <SectionLabel>Preview</SectionLabel>
      <AppearancePreview />
      <Text variant="caption" color="secondaryText" align="center">
        Your phone’s own text size applies on top of this.
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  schemes: {flexDirection: 'row', gap: SPACING.md},
});

export default AppearanceScreen;
