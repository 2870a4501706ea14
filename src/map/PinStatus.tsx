import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {Notice} from '../components';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {Tone} from '../theme';
import type {Pin} from './pin';

const DISPLAYED_DECIMALS = 5;

type Status = {tone: Tone; title: string; message: string};

type Props = {pin: Pin | null; onUndo?(): void};

/** Says how precise the pin is and, unless it is exact, how to improve it. */
export function PinStatus({pin, onUndo}: Props) {
  const {t} = useTranslation();
  const status = getStatus(pin, t);
  useAnnouncement(pin ? status.title : undefined);
  return (
    <Notice
      {...status}
      action={onUndo && {label: t('map.editor.undo'), onPress: onUndo}}
    />
  );
}

function getStatus(pin: Pin | null, t: TFunction): Status {
  const getAdvice = (tone: Tone, key: 'empty' | 'town' | 'map' | 'street') => ({
    tone,
    title: t(`map.editor.${key}Title`),
    message: t(`map.editor.${key}Message`),
  });
  if (!pin) {
    return getAdvice('info', 'empty');
  }
  switch (pin.pinSource) {
    case 'town':
    case 'map':
      return getAdvice('warning', pin.pinSource);
    case 'street':
      return getAdvice('info', 'street');
    default:
      return {
        tone: 'success',
        title: t('map.editor.exactTitle'),
        message: [pin.lat, pin.lng]
          .map(degrees => degrees.toFixed(DISPLAYED_DECIMALS))
          .join(', '),
      };
  }
}
