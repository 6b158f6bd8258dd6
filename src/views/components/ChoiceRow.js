import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  radio: {selected: 'check-circle', unselected: 'circle-outline'},
  checkbox: {selected: 'checkbox-marked', unselected: 'checkbox-blank-outline'},
};

/** `role` is 'radio' or 'checkbox'. */
const ChoiceRow = ({isSelected, role = 'radio', ...rowProps}) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    hasChevron={false}
    trailing={
      <Icon
        name={ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'outline'}
      />
    }
    {...rowProps}
  />
);

export default ChoiceRow;
