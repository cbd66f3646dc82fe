import type { ScreenDefinition } from '../../navigation/routes';
import { AddAddressScreen } from './add-address-screen';
import { AddDomainScreen } from './add-domain-screen';
import { AddressesScreen } from './addresses-screen';
import { DomainScreen } from './domain-screen';

declare module '../../navigation/routes' {
  interface RootRoutes {
    AddAddress: { domainId?: string };
    AddDomain: undefined;
    Domain: { domainId: string };
  }
}

export const addressesScreens: ScreenDefinition[] = [
  { name: 'Addresses', component: AddressesScreen, options: { title: 'Addresses' } },
  { name: 'AddAddress', component: AddAddressScreen, options: { title: 'New address' } },
  { name: 'AddDomain', component: AddDomainScreen, options: { title: 'New domain' } },
  { name: 'Domain', component: DomainScreen, options: { title: 'Domain' } },
];
