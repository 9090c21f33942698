import { xor } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  CheckRow,
  ListCard,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
  Text,
} from '../../components';
import { PERMISSIONS } from '../../constants/domain';
import { useStores } from '../../context/StoresContext';

const DEFAULT_PERMISSIONS = {
  clerk: [],
  manager: PERMISSIONS.filter(permission => permission !== 'manage_staff'),
};

/** Edits `role`, `store_ids` and `permissions`, offering only what the signed-in member holds. */
export const AccessFields = observer(function AccessFields({ control, isReadOnly }) {
  const { t } = useTranslation('staff');
  const { session } = useStores();
  const { field: role } = useController({ control, name: 'role' });
  const { field: permissions } = useController({ control, name: 'permissions' });
  const { field: storeIds, fieldState: storeState } = useController({
    control,
    name: 'store_ids',
    rules: { validate: ids => ids.length > 0 || t('access.storeRequired') },
  });
  const stores = (session.profile?.stores ?? []).filter(
    store => store.active || storeIds.value.includes(store.id),
  );

  const changeRole = newRole => {
    if (newRole !== role.value) {
      role.onChange(newRole);
      permissions.onChange(DEFAULT_PERMISSIONS[newRole].filter(session.hasPermission));
    }
  };

  return (
    <>
      {session.isManager && !isReadOnly ? (
        <>
          <SectionHeader title={t('access.role')} />
          <SegmentedControl
            options={Object.keys(DEFAULT_PERMISSIONS).map(value => ({
              value,
              label: t(`common:role.${value}`),
            }))}
            value={role.value}
            onChange={changeRole}
          />
          <Text variant="bodySmall" color="textSecondary">
            {t(`access.roleHint.${role.value}`)}
          </Text>
        </>
      ) : null}
      <SectionHeader title={t('access.stores')} />
      <ListCard>
        {stores.map(store => (
          <CheckRow
            key={store.id}
            title={store.name}
            isChecked={storeIds.value.includes(store.id)}
            disabled={isReadOnly}
            onPress={() => storeIds.onChange(xor(storeIds.value, [store.id]))}
          />
        ))}
      </ListCard>
      {storeState.error ? <Banner tone="error" message={storeState.error.message} /> : null}
      <SectionHeader title={t('access.permissions')} />
      <ListCard>
        {PERMISSIONS.map(permission => (
          <SwitchRow
            key={permission}
            title={t(`permission.${permission}`)}
            subtitle={t(`permissionHint.${permission}`)}
            value={permissions.value.includes(permission)}
            disabled={isReadOnly || !session.hasPermission(permission)}
            onChange={() => permissions.onChange(xor(permissions.value, [permission]))}
          />
        ))}
      </ListCard>
    </>
  );
});
