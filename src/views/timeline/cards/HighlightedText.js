import {Text as NativeText} from 'react-native';

import {FONTS} from '../../../assets/typography';
import {splitByMatches} from '../../../domain/search';
import Text from '../../components/Text';
import {createStylesHook} from '../../theme/createStylesHook';

/** A Text that marks the matches of the optional search `terms`. */
const HighlightedText = ({text, terms, ...textProps}) => {
  const styles = useStyles();
  const segments = terms ? splitByMatches(text, terms) : [{text, isMatch: false}];

  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} testID="search-match" style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  match: {fontFamily: FONTS.bold, color: colors.warning, backgroundColor: colors.warningContainer},
}));

export default HighlightedText;
