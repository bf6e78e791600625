import {List, ListItem, ListItemText} from '@mui/material';
import type {ReactElement} from 'react';
import {useControlQuery} from './controlApi';
import {CopyButton} from './controls';
import {Hint, Panel} from './Panel';

export function LoginsPanel(): ReactElement {
  const {data, error} = useControlQuery('/logins');
  return (
    <Panel title="Test logins" error={error}>
      <Hint>Any other address creates a new account.</Hint>
      <List dense disablePadding>
        {data?.logins.map(({email, description}) => (
          <ListItem key={email} disablePadding sx={{gap: 1}}>
            <ListItemText primary={email} secondary={description} />
            <CopyButton text={email} label="Copy" />
          </ListItem>
        ))}
      </List>
    </Panel>
  );
}
