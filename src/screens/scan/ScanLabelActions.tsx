import {isLoyaltyCard, labelFormSchema} from '@cartpenny/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ChoiceField from '../../components/ChoiceField';
import FormDialog from '../../components/FormDialog';
import FormField from '../../components/FormField';
import MenuRow from '../../components/MenuRow';
import {useRetailerOptions} from '../../components/retailers/useRetailers';
import RowGroup from '../../components/RowGroup';
import {useServices} from '../../context/RuntimeContext';
import {useExclusiveAction} from '../../hooks/useAction';
import type {Scan} from '../../stores/scanStore';
import {useScanDeletion} from './useScanDeletion';

interface ScanLabelActionsProps {
  scan: Scan;
  /** True if the code may be a loyalty card. Any other scan can be named once it is a favorite. */
  isCardCandidate: boolean;
}

export default function ScanLabelActions({
  scan,
  isCardCandidate,
}: ScanLabelActionsProps): ReactElement | null {
  const navigation = useNavigation();
  const {scans} = useServices();
  const retailerOptions = useRetailerOptions(scan.retailerId);
  const [isEditing, setIsEditing] = useState(false);
  const deleteScan = useScanDeletion();
  const [handleDelete] = useExclusiveAction(() => {
    navigation.goBack();
    return deleteScan(scan);
  });
  if (!scan.isFavorite && !isCardCandidate) {
    return null;
  }

  const isCard = isLoyaltyCard(scan);
  const isNewCard = isCardCandidate && !isCard;
  return (
    <>
      <RowGroup>
        <MenuRow
          icon={isNewCard ? 'add-card' : 'edit'}
          title={isNewCard ? 'Save as a loyalty card' : 'Name and store'}
          subtitle={
            isNewCard
              ? 'Name it and choose its store'
              : (scan.name ?? undefined)
          }
          onPress={() => setIsEditing(true)}
        />
        {isCard && (
          <MenuRow
            icon="delete-outline"
            color="error"
            title="Delete card"
            trailingElement={null}
            onPress={handleDelete}
          />
        )}
      </RowGroup>
      {isEditing && (
        <FormDialog
          title="Name and store"
          schema={labelFormSchema}
          defaultValues={{name: scan.name ?? '', retailerId: scan.retailerId}}
          onSubmit={label => scans.setLabel(scan, label)}
          onClose={() => setIsEditing(false)}>
          {fieldProps => (
            <>
              <FormField {...fieldProps} name="name" label="Name" />
              <ChoiceField
                control={fieldProps.control}
                name="retailerId"
                label="Store"
                options={[{value: null, title: 'None'}, ...retailerOptions]}
              />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}
