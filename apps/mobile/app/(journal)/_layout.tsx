export {
  JournalLayout as default,
  JOURNAL_LAYOUT_SETTINGS as unstable_settings,
} from '../../src/application/layouts/journal-layout';
