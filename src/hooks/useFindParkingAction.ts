import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The button of an empty list that a first booking would fill. */
export function useFindParkingAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: 'search-outline',
    label: t('common.findParking'),
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Parking' })),
  } as const;
}
