import { createInstance } from 'i18next';
import { formatDay } from '../common/calendar';
import { isolateCode, isolateName, type Language } from '../common/language';
import { formatMoney } from '../common/money';
import { accountMessages } from './accounts';
import { bedMapMessages } from './bedMap';
import { cityMessages } from './cities';
import { commonMessages } from './common';
import { contractMessages } from './contracts';
import { documentMessages } from './documents';
import { housingMessages } from './housing';
import { inviteMessages } from './invites';
import { maintenanceMessages } from './maintenance';
import { occupancyMessages } from './occupancy';
import { propertyMessages } from './properties';
import { rosterMessages } from './roster';
import { workerMessages } from './workers';

export { cityMessages };

const catalogues = [
  cityMessages,
  commonMessages,
  accountMessages,
  propertyMessages,
  contractMessages,
  workerMessages,
  rosterMessages,
  inviteMessages,
  housingMessages,
  bedMapMessages,
  occupancyMessages,
  maintenanceMessages,
  documentMessages,
] as const;

type KeysOfEach<Messages> = Messages extends unknown ? keyof Messages : never;
type WithoutPlural<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** Names a text that the server says: an error's `code`, a notice's kind, a line of a PDF. */
export type MessageCode = WithoutPlural<KeysOfEach<(typeof catalogues)[number]['en']>>;
export type MessageValues = Record<string, string | number>;

/** How a value is written in a message, as in `{{endDate, day}}`. The app's texts share them. */
export const valueFormats: Record<string, (value: never, language: Language) => string> = {
  day: (day: string, language) => formatDay(day, language),
  money: formatMoney,
  code: isolateCode,
  name: isolateName,
};

function messagesIn(language: Language): { translation: Record<string, string> } {
  return { translation: Object.assign({}, ...catalogues.map((entry) => entry[language])) };
}

const translator = createInstance();
void translator.init({
  resources: { ar: messagesIn('ar'), en: messagesIn('en') },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
for (const [name, write] of Object.entries(valueFormats)) {
  translator.services.formatter?.add(name, (value, language) =>
    write(value as never, language as Language),
  );
}

// The app narrows i18next's key type to its own catalogues, which these keys are not part of.
const translateKey = translator.t as (key: string, options: object) => string;

export function translate(
  language: Language,
  code: MessageCode,
  values: MessageValues = {},
): string {
  // A message nested in this one takes its language from `replace`.
  const replace = { ...values, lng: language };
  return translateKey(code, { lng: language, count: values.count, replace });
}

const english = messagesIn('en').translation;

export function isMessageCode(text: string): text is MessageCode {
  return Object.hasOwn(english, text) || Object.hasOwn(english, `${text}_other`);
}

/** A code in the place of a zod message; `checkInput` translates it. */
export function messageCode(code: MessageCode): MessageCode {
  return code;
}
