import { BarcodeCaptureScreen } from '../../screens/Scanner/BarcodeCaptureScreen.jsx';
import { ItemScannerScreen } from '../../screens/Scanner/ItemScannerScreen.jsx';
import { ItemDetailScreen } from '../../screens/Stock/ItemDetailScreen.jsx';
import { ItemFormScreen } from '../../screens/Stock/ItemFormScreen.jsx';
import { MovementFormSheet } from '../../screens/Stock/MovementFormSheet.jsx';
import { MovementListScreen } from '../../screens/Stock/MovementListScreen.jsx';
import { StockCountScreen } from '../../screens/StockCount/StockCountScreen.jsx';
import { StockCountSheet } from '../../screens/StockCount/StockCountSheet.jsx';

export const STOCK_ROUTES = [
  { name: 'ItemDetail', component: ItemDetailScreen },
  { name: 'ItemForm', component: ItemFormScreen },
  { name: 'MovementList', component: MovementListScreen },
  { name: 'MovementForm', component: MovementFormSheet, isSheet: true },
  { name: 'ItemScanner', component: ItemScannerScreen },
  { name: 'BarcodeCapture', component: BarcodeCaptureScreen },
  { name: 'StockCount', component: StockCountScreen },
  { name: 'StockCountForm', component: StockCountSheet, isSheet: true },
];
