import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Specialty} from '../api';
import {useCatalog} from '../hooks/useCatalog';
import {spacing} from '../theme';
import {foldText} from '../utils/text';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';
import {getSpecialtyIcon} from './specialtyIcons';
import {Text} from './Text';
import {TextField} from './TextField';

interface SpecialtySheetProps {
  title: string;
  isOpen: boolean;
  selectedIds: string[];
  multiple?: boolean;
  onToggle(specialtyId: string): void;
  onClose(): void;
}

function matchesFilter(
  {nameSq, nameEn, searchTerms}: Specialty,
  filter: string,
) {
  return foldText([nameSq, nameEn, ...searchTerms].join(' ')).includes(
    foldText(filter.trim()),
  );
}

/** All specialties, filtered by either name or a lay term. */
export function SpecialtySheet({
  title,
  isOpen,
  selectedIds,
  multiple,
  onToggle,
  onClose,
}: SpecialtySheetProps) {
  const {t} = useTranslation();
  const {specialties} = useCatalog();
  const [filter, setFilter] = useState('');
  const matches = specialties.filter(specialty =>
    matchesFilter(specialty, filter),
  );

  return (
    <Sheet
      {...{title, isOpen, onClose}}
      onHidden={() => setFilter('')}
      scrollable={false}>
      <View style={styles.filter}>
        <TextField
          hideLabel
          label={t('common.forms.filter')}
          placeholder={t('common.forms.filter')}
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={filter}
          onChangeText={setFilter}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.options}>
        {matches.map(({id, slug, name}) => (
          <OptionRow
            key={id}
            title={name}
            icon={getSpecialtyIcon(slug)}
            multiple={multiple}
            selected={selectedIds.includes(id)}
            onPress={() => onToggle(id)}
          />
        ))}
        {matches.length === 0 && (
          <Text centered color="secondary">
            {t('common.states.noMatches')}
          </Text>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: {paddingHorizontal: spacing.margin, paddingBottom: spacing.gap},
  // A fixed height keeps the sheet still while the filter changes.
  list: {height: 560},
  options: {gap: spacing.tiny, paddingHorizontal: spacing.margin},
});
