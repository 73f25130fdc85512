import { backup, recovery } from './backup';
import { colors, common, errors, tabs, time } from './common';
import { exportSheet } from './export';
import { children, subjects } from './family';
import { editor, grid } from './grid';
import { about, reminders, settings } from './settings';
import { dates, timetables, timetableSettings } from './timetables';
import { skip, today } from './today';

export const en = {
  about,
  backup,
  children,
  colors,
  common,
  dates,
  editor,
  errors,
  exportSheet,
  grid,
  recovery,
  reminders,
  settings,
  skip,
  subjects,
  tabs,
  time,
  timetables,
  timetableSettings,
  today,
};
