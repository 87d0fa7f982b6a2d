import { getRecordReference, isPlainRecheck } from '@apronlog/domain';
import { useNavigation } from '@react-navigation/native';
import { FLAG_STATE_STYLES } from '@/components/flags/flagStates';
import { useDescriptionContext } from '@/components/records/useDescriptionContext';
import { RecordRow } from '@/components/rows/RecordRow';
import { describeFlag } from '@/i18n/flagDescriptions';
import { appendStaffName } from '@/i18n/records';

/** Opens the flag's detail screen unless `onPress` is given. `onPress={null}` makes it inert. */
export function FlagRow({ flag, onPress }) {
  const navigation = useNavigation();
  const context = useDescriptionContext();
  const { t, formatters } = context;
  const { title, state } = describeFlag(flag, context);
  const stateStyle = FLAG_STATE_STYLES[flag.state];
  // The badge gives the outcome of a re-check, so the text gives the work that was done.
  const action = flag.actions.findLast((item) => !isPlainRecheck(item)) ?? flag.actions.at(-1);
  const actionText = action ? formatters.formatText(action, 'description') : t('flags.noAction');

  function openDetail() {
    navigation.navigate('FlagDetail', getRecordReference(flag.record));
  }

  return (
    <RecordRow
      icon="flag"
      tone={stateStyle.tone}
      title={title}
      time={formatters.formatTimestamp(flag.raisedAt)}
      description={appendStaffName(actionText, (action ?? flag.record).staffId, context)}
      badges={[{ label: state, ...stateStyle }]}
      onPress={onPress === undefined ? openDetail : onPress}
    />
  );
}
