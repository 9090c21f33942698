import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { makeStyles, spacing } from '../../theme';
import { Icon } from '../Icon/Icon';
import { IconContainer } from '../Icon/IconContainer';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

function ItemIcon({ icon, tone, isPlain, isDestructive }) {
  if (isPlain) {
    return <Icon name={icon} color={isDestructive ? 'error' : 'textSecondary'} />;
  }
  return <IconContainer icon={icon} tone={isDestructive ? 'error' : tone} />;
}

function SecondaryText({ children, ...textProps }) {
  if (typeof children === 'object') {
    return children;
  }
  return children ? (
    <Text variant="bodySmall" color="textSecondary" {...textProps}>
      {children}
    </Text>
  ) : null;
}

/** A row of a ListCard or CardList. `subtitle`, `valueCaption` and `detail` may also be nodes. */
export function ListItem({
  title,
  subtitle,
  icon,
  iconTone = 'neutral',
  isIconPlain,
  leading,
  value,
  valueColor,
  valueCaption,
  detail,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
  onPress,
  disabled,
  style,
  children,
  ...accessibilityProps
}) {
  const styles = useStyles();
  const titleColor = isDestructive ? 'error' : 'text';
  const itemStyle = [styles.item, isSelected && styles.selected, style];

  const content = (
    <Column gap={spacing.sm}>
      <Row gap={spacing.md}>
        {icon ? (
          <ItemIcon
            icon={icon}
            tone={iconTone}
            isPlain={isIconPlain}
            isDestructive={isDestructive}
          />
        ) : null}
        {leading}
        <Column flex gap={1}>
          <Text weight="medium" color={disabled ? 'textSecondary' : titleColor} numberOfLines={2}>
            {title}
          </Text>
          <SecondaryText numberOfLines={3}>{subtitle}</SecondaryText>
        </Column>
        {value !== undefined || valueCaption ? (
          <Column align="flex-end" gap={1}>
            {value !== undefined ? (
              <Text weight="semibold" color={valueColor} isNumeric>
                {value}
              </Text>
            ) : null}
            <SecondaryText variant="caption" isNumeric>
              {valueCaption}
            </SecondaryText>
          </Column>
        ) : null}
        <SecondaryText numberOfLines={1} style={styles.detail}>
          {detail}
        </SecondaryText>
        {trailing}
        {hasChevron ? (
          <Icon name="chevron-right" size={22} color="textSecondary" style={styles.chevron} />
        ) : null}
      </Row>
      {children}
    </Column>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={itemStyle}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      disabled={disabled}
      style={itemStyle}
    >
      {content}
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  item: {
    minHeight: 56,
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
  },
  selected: { backgroundColor: colors.primaryContainer },
  detail: { maxWidth: '45%' },
  chevron: { marginHorizontal: -6 },
}));
