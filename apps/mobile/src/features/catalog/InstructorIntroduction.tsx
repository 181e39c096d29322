import type { InstructorPage } from '@eightcount/contracts/catalog';
import { formatLanguages } from '@eightcount/domain/languages';
import { formatCity, formatTime } from '@eightcount/domain/timeLabels';
import Building2 from 'lucide-react-native/icons/building-2';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Rating } from '../../components/Rating';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { formatZoneDifference } from '../../format/zoneDifferences';
import { IconLine } from '../../ui/IconLine';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Strong, Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { ExpandableText } from './ExpandableText';

const MAX_NAME_LENGTH_BESIDE_AVATAR = 16;

function LocalTimeLine({ timeZone }: { timeZone: string }): ReactNode {
  const now = useNow();
  const locale = useLocale();
  return (
    <IconLine icon={Globe}>
      <Strong>
        {formatTime(now, { ...locale, timeZone })} now in {formatCity(timeZone)}
      </Strong>
      {` · ${formatZoneDifference(now, timeZone, locale.timeZone) ?? 'same time as you'}`}
    </IconLine>
  );
}

export function InstructorIntroduction({ instructor }: { instructor: InstructorPage }): ReactNode {
  const isStacked = useIsLargeText() || instructor.displayName.length > MAX_NAME_LENGTH_BESIDE_AVATAR;
  return (
    <Column gap={14}>
      <Row gap={16} align="flex-start" style={[styles.header, isStacked && styles.stacked]}>
        <Column flex={isStacked ? undefined : 1} gap={4}>
          <Text role="heading" variant="headline">
            {instructor.displayName}
          </Text>
          <Rating rating={instructor} />
          <Row gap={6} isWrapping style={styles.tags}>
            {instructor.styles.map((style) => (
              <Tag key={style.id} label={style.name} />
            ))}
          </Row>
        </Column>
        <Avatar user={instructor} size={96} />
      </Row>
      <ExpandableText text={instructor.bio} />
      <Column gap={8}>
        {instructor.studioName !== null && <IconLine icon={Building2}>{instructor.studioName}</IconLine>}
        <LocalTimeLine timeZone={instructor.timeZone} />
        {instructor.languages.length > 0 && (
          <IconLine icon={Languages}>Teaches in {formatLanguages(instructor.languages)}</IconLine>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
  stacked: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  tags: { marginTop: 4 },
});
