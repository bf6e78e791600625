import {
  calculateGroceryBudgetUsage,
  formatCents,
  formatDecimalAmount,
  groceryBudgetFormSchema,
} from '@cartpenny/domain';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import ActionPill from '../../../components/ActionPill';
import AppText from '../../../components/AppText';
import FormDialog from '../../../components/FormDialog';
import FormField from '../../../components/FormField';
import {layoutStyles} from '../../../components/layoutStyles';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import StatusLabel from '../../../components/StatusLabel';
import SummaryFigures from '../../../components/SummaryFigures';
import {useAppStore} from '../../../context/RuntimeContext';

const APPEARANCE_BY_LEVEL = {
  normal: {tone: 'success', fill: 'successFill'},
  warning: {tone: 'warning', fill: 'warningFill'},
  critical: {tone: 'error', fill: 'errorFill'},
} as const;

function BudgetFigures({
  budgetCents,
  spentCents,
}: {
  budgetCents: number;
  spentCents: number;
}): ReactElement {
  const {usedPercent, remainingCents, level} = calculateGroceryBudgetUsage(
    budgetCents,
    spentCents,
  );
  const {tone, fill} = APPEARANCE_BY_LEVEL[level];
  return (
    <>
      <SummaryFigures
        figures={[
          {label: 'Used', value: formatCents(spentCents)},
          {
            label: remainingCents < 0 ? 'Over' : 'Left',
            value: formatCents(Math.abs(remainingCents)),
            color: tone,
          },
        ]}
      />
      <ProgressBar
        label="Budget used"
        fraction={usedPercent / 100}
        color={fill}
      />
      <StatusLabel
        tone={tone}
        title={`${usedPercent}% of ${formatCents(budgetCents)} used`}
      />
    </>
  );
}

/** One budget applies to every month. */
export default function BudgetCard({
  title,
  spentCents,
}: {
  title: string;
  spentCents: number;
}): ReactElement {
  const budgetCents = useAppStore('preferences', state =>
    state.monthlyBudget.get(''),
  );
  const setPreferences = useAppStore(
    'preferences',
    state => state.setPreferences,
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row style={styles.header}>
        <AppText variant="title" role="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <ActionPill
          icon={budgetCents ? 'edit' : 'add'}
          title={budgetCents ? 'Edit' : 'Set'}
          label={budgetCents ? 'Edit budget' : 'Set budget'}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {budgetCents ? (
        <BudgetFigures budgetCents={budgetCents} spentCents={spentCents} />
      ) : (
        <AppText color="secondaryText">
          Set a monthly amount for groceries, and see what's left after each
          receipt.
        </AppText>
      )}
      {isEditing && (
        <FormDialog
          title="Monthly budget"
          schema={groceryBudgetFormSchema}
          defaultValues={{
            amount: budgetCents ? formatDecimalAmount(budgetCents) : '',
          }}
          onSubmit={values =>
            setPreferences('monthlyBudget', [['', values.budgetCents]])
          }
          onClose={() => setIsEditing(false)}>
          {fieldProps => (
            <FormField
              {...fieldProps}
              name="amount"
              label="Amount each month"
              icon="attach-money"
              inputMode="decimal"
              hint="Leave it empty for no budget."
              autoFocus
            />
          )}
        </FormDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginVertical: -8},
});
