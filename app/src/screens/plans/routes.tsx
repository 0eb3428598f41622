import { DeleteAccountRow, FamilyRow, PlanRow, SupportRow } from '../../components/plans/PlanRows';
import type { Area } from '../../navigation/types';
import DeleteAccountScreen from './DeleteAccountScreen';
import FamilyScreen from './FamilyScreen';
import PlanScreen from './PlanScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Plan: undefined;
    Family: undefined;
    DeleteAccount: undefined;
  }
}

export const plansArea: Area = {
  screens: [
    { name: 'Plan', component: PlanScreen, path: 'settings/plan' },
    { name: 'Family', component: FamilyScreen, path: 'settings/family' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'settings/delete-account' },
  ],
  // Fresh proof can mean leaving for the authenticator, and the app may lock meanwhile.
  outlastsLock: true,
  settingsRows: { account: [PlanRow, FamilyRow, SupportRow, DeleteAccountRow] },
};
