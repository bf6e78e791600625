import {DAY_MS, HOUR_MS} from '@cartpenny/domain';
import {Button, Stack} from '@mui/material';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useControlMutation, useControlQuery} from './controlApi';
import {FieldGrid, SelectField, SwitchField} from './controls';
import {Hint, Panel} from './Panel';

const CLOCK_STEPS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+2 days': 2 * DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export function ServerPanel(): ReactElement {
  const {data: switches, error} = useControlQuery('/switches');
  const offsetMs = useControlQuery('/clock').data?.offsetMs ?? 0;
  const {mutate, error: mutationError} = useControlMutation();
  return (
    <Panel title="Server" error={error ?? mutationError}>
      {switches && (
        <FieldGrid>
          <SelectField
            label="Payout outcome"
            value={switches.payoutOutcome}
            options={switches.payoutOutcomes}
            onChange={payoutOutcome =>
              mutate({method: 'patch', url: '/switches', data: {payoutOutcome}})
            }
          />
          <SwitchField
            label="All links unsafe"
            value={switches.isUnsafeVerdictForced}
            onChange={isUnsafeVerdictForced =>
              mutate({
                method: 'patch',
                url: '/switches',
                data: {isUnsafeVerdictForced},
              })
            }
          />
        </FieldGrid>
      )}
      <Hint>
        Clock: {dayjs().add(offsetMs, 'ms').format('ddd, MMM D, YYYY')}
        {offsetMs !== 0 && ` (offset ${Math.round(offsetMs / HOUR_MS)} h)`}
      </Hint>
      <Stack direction="row" spacing={1}>
        {Object.entries(CLOCK_STEPS).map(([label, advanceMs]) => (
          <Button
            key={label}
            fullWidth
            onClick={() =>
              mutate({method: 'post', url: '/clock', data: {advanceMs}})
            }>
            {label}
          </Button>
        ))}
      </Stack>
      <Hint>
        Product data comes from a fake. For the real service, set
        OPEN_FOOD_FACTS_URL=https://world.openfoodfacts.org in .env.
      </Hint>
    </Panel>
  );
}
