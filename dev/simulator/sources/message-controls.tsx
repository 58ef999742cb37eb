import { type ReactElement, useState } from 'react';

import { CardList } from '@/components/CardList';
import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField } from '@/components/TextField';
import { toTimestamp } from '@/domain/timestamps';
import { useApp } from '@/hooks/useApp';

import { SAMPLE_CATALOGS, SAMPLE_CONTACTS, SAMPLE_NFC_TAGS } from '../../sample-catalogs';
import { SelectRow } from '../components/SelectRow';
import { WrapRow } from '../components/WrapRow';
import { listCatalogOptions, type SourceControlProps, type SourceControls } from './source-control';

const INITIAL_PHONE_NUMBER = SAMPLE_CONTACTS[0]?.phoneNumber ?? '';

const CALL_STATE_OPTIONS = [
  { value: 'idle', label: 'No call' },
  { value: 'ringing', label: 'Ringing' },
  { value: 'active', label: 'In a call' },
] as const;

function useGetTimestamp(): () => string {
  const { clock } = useApp().services;
  return () => toTimestamp(clock.getNowMs());
}

function CallControl({ reading, onChange }: SourceControlProps<'call'>): ReactElement {
  const getTimestamp = useGetTimestamp();
  const [numberText, setNumberText] = useState(INITIAL_PHONE_NUMBER);
  const phoneNumber = numberText || null;

  function missCall(): void {
    const missedCalls = [...reading.missedCalls, { phoneNumber, at: getTimestamp() }];
    onChange({ callState: 'idle', phoneNumber: null, missedCalls });
  }

  return (
    <>
      <TextField
        label="Caller"
        placeholder="Withheld"
        value={numberText}
        onChangeText={setNumberText}
      />
      <WrapRow>
        <ChipGroup
          label="Call state"
          options={CALL_STATE_OPTIONS}
          value={reading.callState}
          onChange={(callState) =>
            onChange({
              ...reading,
              callState,
              phoneNumber: callState === 'idle' ? null : phoneNumber,
            })
          }
        />
        <Chip label="Miss a call" icon="call" onPress={missCall} />
      </WrapRow>
    </>
  );
}

function SmsControl({ reading, onChange }: SourceControlProps<'sms'>): ReactElement {
  const getTimestamp = useGetTimestamp();
  const [numberText, setNumberText] = useState(INITIAL_PHONE_NUMBER);
  const [text, setText] = useState('Please call back');

  function receiveMessage(): void {
    const message = { phoneNumber: numberText || null, text, at: getTimestamp() };
    onChange({ messages: [...reading.messages, message] });
  }

  return (
    <>
      <TextField
        label="Sender"
        placeholder="Withheld"
        value={numberText}
        onChangeText={setNumberText}
      />
      <TextField label="Message" value={text} onChangeText={setText} />
      <WrapRow>
        <Chip label="Receive message" icon="chatbubble" onPress={receiveMessage} />
      </WrapRow>
    </>
  );
}

function NotificationControl({
  reading,
  onChange,
}: SourceControlProps<'notification'>): ReactElement {
  const [appId, setAppId] = useState('com.android.email');
  const [text, setText] = useState('New message');
  const { notifications } = reading;
  return (
    <>
      <CardList>
        <SelectRow
          label="Posted by"
          options={listCatalogOptions(SAMPLE_CATALOGS.apps)}
          value={appId}
          onChange={setAppId}
        />
      </CardList>
      <TextField label="Notification text" value={text} onChangeText={setText} />
      <WrapRow>
        <Chip
          label="Post notification"
          icon="notifications"
          onPress={() =>
            onChange({ notifications: [...notifications, { appId, title: '', text }] })
          }
        />
        {notifications.length > 0 && (
          <Chip
            label={`Dismiss ${notifications.length}`}
            icon="close"
            onPress={() => onChange({ notifications: [] })}
          />
        )}
      </WrapRow>
    </>
  );
}

function NfcControl({ reading, onChange }: SourceControlProps<'nfc'>): ReactElement {
  const getTimestamp = useGetTimestamp();
  return (
    <WrapRow>
      {SAMPLE_NFC_TAGS.map(({ id, name }) => (
        <Chip
          key={id}
          label={`Scan ${name.toLowerCase()}`}
          icon="scan"
          onPress={() => onChange({ scans: [...reading.scans, { tagId: id, at: getTimestamp() }] })}
        />
      ))}
    </WrapRow>
  );
}

export const MESSAGE_CONTROLS: SourceControls<'call' | 'sms' | 'notification' | 'nfc'> = {
  call: CallControl,
  sms: SmsControl,
  notification: NotificationControl,
  nfc: NfcControl,
};
