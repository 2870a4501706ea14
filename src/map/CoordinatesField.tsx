import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '../components';
import {containsLink, parseCoordinates} from './parseCoordinates';
import type {Coordinates} from './projection';
import {isInMapBounds} from './tileSet';

/** Reports a position in Kosovo as soon as the text contains one. */
export function CoordinatesField({
  onParse,
}: {
  onParse(position: Coordinates): void;
}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);

  const changeText = (newText: string) => {
    setText(newText);
    setIsEditing(true);
    const position = parseCoordinates(newText);
    if (position && isInMapBounds(position)) {
      onParse(position);
    }
  };

  const getError = () => {
    const position = parseCoordinates(text);
    if (position) {
      return isInMapBounds(position)
        ? undefined
        : t('map.editor.outsideKosovo');
    }
    if (containsLink(text)) {
      return t('map.editor.linkWithoutCoordinates');
    }
    // Half-typed coordinates are not an error yet.
    return text.trim() && !isEditing
      ? t('map.editor.noCoordinates')
      : undefined;
  };

  return (
    <TextField
      label={t('map.editor.pasteLabel')}
      hint={t('map.editor.pasteHint')}
      placeholder={t('map.editor.pastePlaceholder')}
      icon="content-paste"
      error={getError()}
      value={text}
      onChangeText={changeText}
      onBlur={() => setIsEditing(false)}
      selectTextOnFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
