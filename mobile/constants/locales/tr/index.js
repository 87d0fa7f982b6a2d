import account from './account.json' with { type: 'json' };
import allergens from './allergens.json' with { type: 'json' };
import analytics from './analytics.json' with { type: 'json' };
import archive from './archive.json' with { type: 'json' };
import checks from './checks.json' with { type: 'json' };
import cleaning from './cleaning.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import contacts from './contacts.json' with { type: 'json' };
import diary from './diary.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import equipment from './equipment.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import flags from './flags.json' with { type: 'json' };
import haccp from './haccp.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import inspection from './inspection.json' with { type: 'json' };
import kitchen from './kitchen.json' with { type: 'json' };
import lock from './lock.json' with { type: 'json' };
import logs from './logs.json' with { type: 'json' };
import more from './more.json' with { type: 'json' };
import plans from './plans.json' with { type: 'json' };
import probe from './probe.json' with { type: 'json' };
import records from './records.json' with { type: 'json' };
import reminders from './reminders.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import review from './review.json' with { type: 'json' };
import safeMethods from './safeMethods.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import setup from './setup.json' with { type: 'json' };
import staff from './staff.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import temperatures from './temperatures.json' with { type: 'json' };
import training from './training.json' with { type: 'json' };
import validation from './validation.json' with { type: 'json' };

export default {
  account,
  allergens,
  analytics,
  archive,
  checks,
  cleaning,
  common,
  contacts,
  diary,
  documents,
  equipment,
  errors,
  flags,
  haccp,
  home,
  inspection,
  kitchen,
  lock,
  logs,
  more,
  plans,
  probe,
  records,
  reminders,
  reports,
  review,
  safeMethods,
  settings,
  setup,
  staff,
  sync,
  temperatures,
  training,
  validation,
};
