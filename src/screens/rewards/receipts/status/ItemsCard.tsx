import {formatCents, type Receipt} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import AppButton from '../../../../components/AppButton';
import AppText from '../../../../components/AppText';
import {layoutStyles} from '../../../../components/layoutStyles';
import Row from '../../../../components/Row';

const COLLAPSED_LINE_COUNT = 8;

export default function ItemsCard({
  receipt: {lines, isExtracting},
}: {
  receipt: Receipt;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded
    ? lines
    : lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card>
      <AppText variant="title" role="heading">
        Items
      </AppText>
      {lines.length === 0 && (
        <AppText color="secondaryText">
          {isExtracting
            ? 'Reading your receipt…'
            : "We couldn't read the items on this receipt."}
        </AppText>
      )}
      {visibleLines.map(({description, quantity, amountCents}, index) => (
        <Row key={index} gap={12}>
          <AppText style={layoutStyles.fill}>
            {quantity > 1 ? `${quantity} × ${description}` : description}
          </AppText>
          <AppText variant="label">{formatCents(amountCents)}</AppText>
        </Row>
      ))}
      {visibleLines.length < lines.length && (
        <AppButton
          type="clear"
          title={`Show all ${lines.length} items`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
