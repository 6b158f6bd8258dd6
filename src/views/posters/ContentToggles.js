import Chip from '../components/Chip';
import ChipRow from '../components/ChipRow';
import {useToast} from '../hooks/useToast';

const TOGGLES = [
  {option: 'showsStats', title: 'Stats'},
  {option: 'showsPhotos', title: 'Photos', sourceKey: 'photos', noun: 'photos'},
  {option: 'showsNote', title: 'Notes', sourceKey: 'noteMoments', noun: 'notes'},
  {option: 'showsPlaces', title: 'Places', sourceKey: 'placeNames', noun: 'named places'},
  {option: 'showsNames', title: 'Name'},
];

/** `children` are further chips, which follow the toggles. */
const ContentToggles = ({source, options, onChange, children}) => {
  const showToast = useToast();

  return (
    <ChipRow label="Show on poster">
      {TOGGLES.map(({option, title, sourceKey, noun}) => {
        const isEmpty = source[sourceKey]?.length === 0;
        return (
          <Chip
            key={option}
            role="checkbox"
            title={title}
            isSelected={options[option] && !isEmpty}
            onPress={() =>
              isEmpty
                ? showToast(`These moments have no ${noun} yet`)
                : onChange({[option]: !options[option]})
            }
          />
        );
      })}
      {children}
    </ChipRow>
  );
};

export default ContentToggles;
