import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { localDay } from '@identity-check/common';

import { Button } from '../ui/Button';

/** The system's calendar, as another way to give a past date as `YYYY-MM-DD`. */
export function CalendarButton({ onPick }: { onPick: (date: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Date | null>(null);
  const [latest] = useState(() => new Date());
  return (
    <>
      <Button
        kind="plain"
        icon={Calendar}
        label={t(shown ? 'common.done' : 'forms.pickDate')}
        onPress={() => setShown(shown ? null : latest)}
      />
      {shown && (
        <DateTimePicker
          value={shown}
          maximumDate={latest}
          display="spinner"
          onChange={(event, date) => {
            // Android shows a dialog that closes itself; iOS shows wheels in the page.
            setShown(Platform.OS === 'ios' ? (date ?? shown) : null);
            if (event.type === 'set' && date) onPick(localDay(date.getTime()));
          }}
        />
      )}
    </>
  );
}
