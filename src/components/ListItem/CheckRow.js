import { Icon } from '../Icon/Icon';
import { ListItem } from './ListItem';

export function CheckRow({ isChecked, leading, ...itemProps }) {
  return (
    <ListItem
      {...itemProps}
      role="checkbox"
      aria-checked={Boolean(isChecked)}
      leading={
        <>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isChecked ? 'accent' : 'outline'}
          />
          {leading}
        </>
      }
    />
  );
}
