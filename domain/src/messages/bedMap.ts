import { catalogue } from '../common/language';

export const bedMapMessages = catalogue(
  {
    bedInContract: 'This bed is in a contract. Replace it instead.',
    bedNotInContract: 'This bed is no longer in a contract, so it needs no replacement.',
    noReplacementBed: 'This property has no free bed to replace it with.',
    contractEventBedReplaced:
      'Bed {{oldBed, code}} in room {{oldRoom, code}} was replaced by bed {{bed, code}} in room {{room, code}}.',
    noticeBedReplaced:
      'At {{property, name}}, bed {{oldBed, code}} in room {{oldRoom, code}} is out of service. Bed {{bed, code}} in room {{room, code}} takes its place.',
  },
  {
    bedInContract: 'هذا السرير ضمن عقد. استبدله بسرير آخر.',
    bedNotInContract: 'لم يعد هذا السرير ضمن عقد، فلا حاجة إلى استبداله.',
    noReplacementBed: 'لا يوجد في هذا السكن سرير شاغر يحل محله.',
    contractEventBedReplaced:
      'حلّ السرير {{bed, code}} في الغرفة {{room, code}} محل السرير {{oldBed, code}} في الغرفة {{oldRoom, code}}.',
    noticeBedReplaced:
      'في {{property, name}}: السرير {{oldBed, code}} في الغرفة {{oldRoom, code}} خارج الخدمة، وحلّ محله السرير {{bed, code}} في الغرفة {{room, code}}.',
  },
);
