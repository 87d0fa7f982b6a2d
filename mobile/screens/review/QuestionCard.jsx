import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/buttons/ActionButton';
import { IconAction } from '@/components/buttons/IconAction';
import { AppText } from '@/components/common/AppText';
import { IconLine } from '@/components/common/IconLine';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import { ChoiceField } from '@/components/inputs/ChoiceField';
import { TextField } from '@/components/inputs/TextField';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { SPACING } from '@/constants/sizes';
import { useBusinessDate } from '@/hooks/store/useClock';
import { describeEvidence } from '@/screens/review/evidenceDescriptions';

const ANSWERS = ['yes', 'no', 'not_applicable'];

const ROUTE_NAMES_BY_QUESTION = {
  methods_reviewed: 'SafeMethods',
  allergens_updated: 'Dishes',
  equipment_changed: 'Equipment',
  suppliers_recorded: 'Contacts',
  cleaning_schedule_update: 'CleaningTasks',
  new_staff_trained: 'Staff',
  refresher_training: 'ReadConfirmations',
  probes_checked: 'DiaryEntryForm',
};

/** Opens the screen on which the question's subject can be checked or changed. */
function QuestionLink({ questionKey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessDate = useBusinessDate();
  const routeName = ROUTE_NAMES_BY_QUESTION[questionKey];
  if (!routeName) return null;

  const params = questionKey === 'probes_checked' ? { type: 'probe_check', businessDate } : {};
  return (
    <ActionButton
      variant="text"
      icon="arrow-right"
      label={t(`review.links.${questionKey}`)}
      style={styles.link}
      onPress={() => navigation.navigate(routeName, params)}
    />
  );
}

function AnswerFields({ number, hasNoteField, value = {}, errors = {}, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        options={ANSWERS.map((answer) => ({
          value: answer,
          label: t(`records.answers.${answer}`),
        }))}
        value={value.answer}
        error={errors.answer}
        onChange={(answer) => onChange({ answer })}
      />
      {hasNoteField && (
        <TextField
          label={t('review.questions.note', { number })}
          multiline
          autoFocus={!value.note}
          value={value.note ?? ''}
          error={errors.note}
          onChange={(note) => onChange({ note })}
        />
      )}
    </>
  );
}

/** One question with its evidence. Memoized, so that a keystroke does not render all twelve. */
export const QuestionCard = memo(function QuestionCard({
  question,
  number,
  isEditable,
  value,
  errors,
  updateValues,
}) {
  const context = useDescriptionContext();
  const [hasNoteField, setHasNoteField] = useState(Boolean(value?.note));
  const { t } = context;
  const { questionKey } = question;

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {`${number}. ${t(`records.reviewQuestions.${questionKey}`)}`}
        </AppText>
        {isEditable && !hasNoteField && (
          <View style={styles.noteButton}>
            <IconAction
              icon="note-plus-outline"
              color="primary"
              label={t('review.questions.addNote', { number })}
              onPress={() => setHasNoteField(true)}
            />
          </View>
        )}
      </View>
      {describeEvidence(question, context).map(({ text, isWarning }, index) => (
        <IconLine
          key={index}
          icon={isWarning ? 'alert-outline' : 'information-outline'}
          tone={isWarning ? 'warning' : 'secondaryText'}
          textColor={isWarning ? 'text' : 'secondaryText'}
          text={text}
        />
      ))}
      {isEditable && (
        <>
          <QuestionLink questionKey={questionKey} />
          <AnswerFields
            number={number}
            hasNoteField={hasNoteField}
            value={value}
            errors={errors}
            onChange={(changes) => updateValues({ [questionKey]: { ...value, ...changes } })}
          />
        </>
      )}
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1 },
  noteButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});
