import upperFirst from 'lodash/upperFirst';

import { formatClockTime, formatDuration } from '../time-text';
import { formatCatalogItems } from './context';
import { createPhrases, type PhraseBuilders } from './phrases';
import { formatDays } from './value-text';

export const SCHEDULE_PHRASES: PhraseBuilders<'time' | 'calendar' | 'alarm'> = {
  time({ days, start, end }, { locale }) {
    const startText = formatClockTime(start, locale);
    const fullDayText = start === '00:00' ? 'all day' : `24 hours from ${startText}`;
    const hours = start === end ? fullDayText : `${startText}–${formatClockTime(end, locale)}`;
    const dayText = formatDays(days, locale);
    return {
      condition: `${dayText}, ${hours}`,
      negatedCondition: dayText === 'daily' ? `outside ${hours}` : `outside ${dayText}, ${hours}`,
      brief: `${upperFirst(dayText)} ${hours}`,
    };
  },

  calendar({ calendarIds, titleContains, isBusyOnly, leadSec }, { calendars }) {
    const calendarNames =
      calendarIds.length > 0 && formatCatalogItems(calendarIds, calendars, 'calendar');
    const parts = [
      isBusyOnly ? 'during a busy entry' : 'during an entry',
      titleContains && ` with “${titleContains}”`,
      ` in ${calendarNames || 'any calendar'}`,
      leadSec > 0 && `, from ${formatDuration(leadSec)} before`,
    ];
    const anyTitleBrief = isBusyOnly ? 'When busy' : 'Any entry';
    return createPhrases(parts.filter(Boolean).join(''), titleContains || anyTitleBrief);
  },

  alarm({ leadSec, durationSec }) {
    const spans = [
      leadSec > 0 && `${formatDuration(leadSec)} before`,
      durationSec > 0 && `${formatDuration(durationSec)} after`,
    ].filter(Boolean);
    return createPhrases(`within ${spans.join(' or ')} an alarm`, spans.join(', '));
  },
};
