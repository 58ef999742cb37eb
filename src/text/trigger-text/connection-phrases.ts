import mapValues from 'lodash/mapValues';
import upperFirst from 'lodash/upperFirst';

import { formatCount, formatNames } from '../list-text';
import { formatDuration } from '../time-text';
import { formatAlternatives, formatCatalogItems } from './context';
import { createPhrases, negatePhrases, type PhraseBuilders } from './phrases';
import { ACCESSORY_NAMES, formatDistance, listRadioStates } from './value-text';

type ConnectionType = 'wifi' | 'bluetooth' | 'accessory' | 'location' | 'cell' | 'nfc' | 'radio';

export const CONNECTION_PHRASES: PhraseBuilders<ConnectionType> = {
  wifi({ ssids, mode }) {
    const names = formatAlternatives(ssids);
    const brief = names || 'Any Wi-Fi';
    if (mode === 'nearby') {
      return createPhrases(`near ${names || 'any Wi-Fi'}`, `Near ${names || 'Wi-Fi'}`);
    }
    const phrases = {
      ...createPhrases(`connected to ${names || 'any Wi-Fi'}`, brief),
      negatedBrief: `Not on ${names || 'Wi-Fi'}`,
    };
    return mode === 'connected' ? phrases : negatePhrases(phrases);
  },

  bluetooth({ addresses }, { bluetoothDevices }) {
    const names =
      addresses.length > 0
        ? formatCatalogItems(addresses, bluetoothDevices, 'Bluetooth device')
        : 'any Bluetooth device';
    return createPhrases(
      `connected to ${names}`,
      addresses.length > 0 ? upperFirst(names) : 'Any device',
    );
  },

  accessory({ accessories }) {
    const names = formatAlternatives(accessories.map((accessory) => ACCESSORY_NAMES[accessory]));
    return {
      condition: `${names} connected`,
      negatedCondition: `no ${names} connected`,
      brief: upperFirst(names),
      negatedBrief: `No ${names}`,
    };
  },

  location({ radiusM, label }, { locale }) {
    const distance = formatDistance(radiusM, locale);
    const placeName = label || 'the chosen place';
    return {
      condition: `within ${distance} of ${placeName}`,
      negatedCondition: `more than ${distance} from ${placeName}`,
      brief: label || `Within ${distance}`,
      negatedBrief: label ? `Away from ${label}` : `Beyond ${distance}`,
    };
  },

  cell({ cellIds }) {
    const cells = cellIds.length === 1 ? 'the saved cell' : `one of ${cellIds.length} saved cells`;
    return createPhrases(`in ${cells}`, formatCount(cellIds.length, 'cell'));
  },

  nfc({ tagIds, durationSec }) {
    const tags = tagIds.length === 1 ? 'the tag' : `one of ${tagIds.length} tags`;
    const brief = formatCount(tagIds.length, 'tag');
    if (durationSec !== null) {
      return createPhrases(`within ${formatDuration(durationSec)} of scanning ${tags}`, brief);
    }
    return {
      condition: `switched on with ${tags}`,
      negatedCondition: `switched off with ${tags}`,
      brief,
    };
  },

  radio({ radioStates }) {
    const states = listRadioStates(radioStates);
    const oppositeStates = listRadioStates(mapValues(radioStates, (isOn) => !isOn));
    return {
      condition: formatNames(states, 'and', states.length),
      negatedCondition: formatNames(oppositeStates, 'or', states.length),
      brief: formatNames(states, 'and', 2),
      negatedBrief: formatNames(oppositeStates, 'or', 2),
    };
  },
};
