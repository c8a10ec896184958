import { CodeEntryScreen } from '../screens/onboarding/CodeEntryScreen.js';
import { IntroScreen } from '../screens/onboarding/IntroScreen.js';
import { RestoringScreen } from '../screens/onboarding/RestoringScreen.js';
import { ShopSetupScreen } from '../screens/onboarding/ShopSetupScreen.js';
import { SignInScreen } from '../screens/onboarding/SignInScreen.js';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen.js';
import { ExportPreviewScreen } from '../screens/export/ExportPreviewScreen.js';
import { ExportScreen } from '../screens/export/ExportScreen.js';
import { ImportScreen } from '../screens/import/ImportScreen.js';
import { InvoiceEditorScreen } from '../screens/invoiceEditor/InvoiceEditorScreen.js';
import { IssuedInvoiceScreen } from '../screens/invoices/IssuedInvoiceScreen.js';
import { ItemEditorScreen } from '../screens/itemEditor/ItemEditorScreen.js';
import { PriceListScreen } from '../screens/priceList/PriceListScreen.js';
import { RepriceScreen } from '../screens/reprice/RepriceScreen.js';
import { ShopProfileScreen } from '../screens/settings/ShopProfileScreen.js';
import { selectBackup } from '../store/backupSlice.js';
import { selectShop } from '../store/catalogueSlice.js';
import { ShopTabs } from './ShopTabs.js';

const SIGN_IN = { SignIn: () => SignInScreen, CodeEntry: () => CodeEntryScreen };

/** The screens that exist at each stage, the first being its start. Behind a function, a screen's code runs only when it opens. */
export const STAGES = {
  welcome: { Intro: () => IntroScreen, ShopSetup: () => ShopSetupScreen, ...SIGN_IN },
  restoring: { Restoring: () => RestoringScreen },
  setUp: { ShopSetup: () => ShopSetupScreen },
  open: {
    Shop: () => ShopTabs,
    PriceList: () => PriceListScreen,
    ItemEditor: () => ItemEditorScreen,
    Categories: () => CategoriesScreen,
    Reprice: () => RepriceScreen,
    Import: () => ImportScreen,
    Export: () => ExportScreen,
    ExportPreview: () => ExportPreviewScreen,
    InvoiceEditor: () => InvoiceEditorScreen,
    IssuedInvoice: () => IssuedInvoiceScreen,
    ShopProfile: () => ShopProfileScreen,
    ...SIGN_IN,
  },
};

export function selectStage(state) {
  const { isAwaitingBackup, isSignedIn } = selectBackup(state);
  if (isAwaitingBackup) return 'restoring';
  if (selectShop(state)) return 'open';
  return isSignedIn ? 'setUp' : 'welcome';
}
