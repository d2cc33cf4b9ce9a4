import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/use-services';
import type { CommuteRole } from '@/lib/commute/commute-places';
import { useCommute } from '@/store/commute/use-commute';
import { acceptAddress, findAddressChange, moveRoutes, type AddressChange } from '@/store/favourites/address-change';
import { useFavourites } from '@/store/favourites/use-favourites';
import { showToast } from '@/store/ui/use-toast';
import { ROLE_ICONS } from '../commute/role-icons';
import { Banner } from '../ui/banner';

/** Asks first, because moving a route replaces the path that the user chose. */
export function AddressChangeBanner({ role }: { role: CommuteRole }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const change = findAddressChange(role, useFavourites(), useCommute());
  const { mutate, isPending } = useMutation({
    mutationFn: (addressChange: AddressChange) => moveRoutes(services, addressChange),
    networkMode: 'always',
    onError: () => showToast(t('route.errors.unreachable')),
  });
  if (!change) return null;
  return (
    <Banner
      icon={ROLE_ICONS[role]}
      message={t('favourites.addressChanged', { name: t(`commute.${role}.name`) })}
      action={isPending ? undefined : { label: t('favourites.moveRoutes'), onPress: () => mutate(change) }}
      onDismiss={() => acceptAddress(role, change.address)}
    />
  );
}
