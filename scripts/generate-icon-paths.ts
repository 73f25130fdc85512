// Writes the path data of the Material Symbols that the app uses. Metro would bundle the whole set otherwise.
import { readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'src/shared/ui/icon-paths.json';

/** The app's icon name, and the symbol's file name in `@material-symbols/svg-400/rounded`. */
const SYMBOL_NAMES = {
  add: 'add',
  bell: 'notifications',
  car: 'directions_car',
  check: 'check',
  chevronDown: 'keyboard_arrow_down',
  chevronLeft: 'chevron_left',
  chevronRight: 'chevron_right',
  chevronUp: 'keyboard_arrow_up',
  close: 'close',
  copy: 'content_copy',
  dayOff: 'beach_access',
  delete: 'delete',
  download: 'download',
  edit: 'edit',
  error: 'error-fill',
  family: 'group',
  familyFilled: 'group-fill',
  location: 'location_on',
  lock: 'lock',
  more: 'more_horiz',
  note: 'notes',
  remove: 'remove',
  settings: 'settings',
  settingsFilled: 'settings-fill',
  share: 'ios_share',
  skip: 'event_busy',
  today: 'today',
  todayFilled: 'today-fill',
  touch: 'touch_app',
  tune: 'tune',
  undo: 'undo',
  warning: 'warning-fill',
  week: 'calendar_view_week',
  weekFilled: 'calendar_view_week-fill',
};

function readPathData(symbolName: string): string {
  const svg = readFileSync(require.resolve(`@material-symbols/svg-400/rounded/${symbolName}.svg`), 'utf8');
  const pathData = / d="([^"]+)"/.exec(svg)?.[1];
  if (!pathData) throw new Error(`No path data in symbol: ${symbolName}`);
  return pathData;
}

const entries = Object.entries(SYMBOL_NAMES).map(([iconName, symbolName]) => [iconName, readPathData(symbolName)]);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
