import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListCard,
  ListItem,
  MenuGrid,
  MenuTile,
  Screen,
  SectionHeader,
} from '../../components';
import { LANGUAGES } from '../../constants/settings';
import { useStores } from '../../context/StoresContext';
import { useRouteNames } from '../../hooks/useHasRoute';
import { TabHeader } from '../../navigation/TabHeader';
import { useMemberNames } from '../../queries/staff';
import { useLayout } from '../../theme';
import { MENU_SECTIONS } from './menu';
import { useTileCounts } from './useTileCounts';

const AccountCard = observer(function AccountCard({ onPress }) {
  const { t } = useTranslation('common');
  const { user, member, business } = useStores().session;
  if (!member) {
    return null;
  }
  return (
    <ListCard>
      <ListItem
        hasChevron
        leading={<Avatar isFilled name={user.name} size={44} />}
        title={user.name || user.login_identifier}
        subtitle={`${t(`role.${member.role}`)} · ${business.name}`}
        onPress={onPress}
      />
    </ListCard>
  );
});

export const MoreScreen = observer(function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { settings } = useStores();
  const { isWide } = useLayout();
  const routeNames = useRouteNames();
  const tileCounts = useTileCounts();
  const members = useMemberNames({ enabled: routeNames.has('Staff') }).data?.items;
  const languageName = LANGUAGES.find(({ code }) => code === settings.language).name;

  const sections = MENU_SECTIONS.map(({ key, tiles }) => ({
    key,
    tiles: tiles.filter(tile => routeNames.has(tile.routeName)),
  })).filter(section => section.tiles.length > 0);

  const rows = [
    {
      routeName: 'Staff',
      icon: 'shield-account-outline',
      detail: members && t('peopleCount', { count: members.filter(item => item.active).length }),
    },
    {
      routeName: 'Settings',
      icon: 'cog-outline',
      detail: `${languageName} · ${t(`settings:paperSizes.${settings.paperSize}`)}`,
    },
    { routeName: 'Feedback', icon: 'message-text-outline' },
  ].filter(row => routeNames.has(row.routeName));

  return (
    <Screen isFullWidth header={<TabHeader />}>
      <AccountCard onPress={() => navigation.navigate('Account')} />
      {sections.map(({ key, tiles }) => (
        <Fragment key={key}>
          <SectionHeader title={t(`section.${key}`)} />
          <MenuGrid columnCount={isWide ? 6 : 3}>
            {tiles.map(({ routeName, icon }) => (
              <MenuTile
                key={routeName}
                icon={icon}
                count={tileCounts[routeName]}
                label={t(`route.${routeName}`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </MenuGrid>
        </Fragment>
      ))}
      <SectionHeader title={t('section.business')} />
      <ListCard>
        {rows.map(({ routeName, icon, detail }) => (
          <ListItem
            key={routeName}
            isIconPlain
            hasChevron
            icon={icon}
            title={t(`route.${routeName}`)}
            detail={detail}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListCard>
    </Screen>
  );
});
