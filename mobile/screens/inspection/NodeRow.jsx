import { View } from 'react-native';
import { DishRow } from '@/components/allergens/DishRow';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { ContactCard } from '@/components/contacts/ContactCard';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { ControlPointCard } from '@/components/haccp/ControlPointCard';
import { RecordFields } from '@/components/records/RecordFields';
import { SignedReview } from '@/components/review/SignedReview';
import { RecordRow } from '@/components/rows/RecordRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { SafeMethodText } from '@/components/safeMethods/SafeMethodText';
import { TrainingCard } from '@/components/training/TrainingCard';
import { SPACING } from '@/constants/sizes';
import { InspectedFlag } from '@/screens/inspection/InspectedFlag';
import { InspectedRecord } from '@/screens/inspection/InspectedRecord';
import { SummaryCard } from '@/screens/inspection/SummaryCard';

function Caption({ text }) {
  return (
    <AppText variant="caption" color="secondaryText">
      {text}
    </AppText>
  );
}

function DocumentCard({ document }) {
  return (
    <RowGroup>
      {/* The key keeps a recycled row from inheriting another document's download state. */}
      <DocumentRow key={document.id} document={document} />
    </RowGroup>
  );
}

const COMPONENTS_BY_TYPE = {
  caption: Caption,
  card: SummaryCard,
  contact: ContactCard,
  controlPoint: ControlPointCard,
  dish: DishRow,
  document: DocumentCard,
  fields: RecordFields,
  flag: InspectedFlag,
  heading: SectionHeading,
  record: InspectedRecord,
  review: SignedReview,
  row: RecordRow,
  safeMethod: SafeMethodText,
  training: TrainingCard,
};

/** Renders a `row` from `flattenNodes`. */
export function NodeRow({ row, onToggle }) {
  const { node, depth, isExpanded } = row;
  const Component = COMPONENTS_BY_TYPE[node.type];
  const toggleProps = node.listChildren && { isExpanded, onToggle: () => onToggle(row) };
  return (
    <View style={{ marginLeft: depth * SPACING.md }}>
      <Component {...node.props} {...toggleProps} />
    </View>
  );
}
