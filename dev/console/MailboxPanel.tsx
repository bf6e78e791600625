import {Box, List, ListItem, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {useControlQuery} from './controlApi';
import {CopyButton} from './controls';
import {Hint, Panel} from './Panel';

export function MailboxPanel(): ReactElement {
  const {data: messages = [], error} = useControlQuery('/messages');
  return (
    <Panel title="Mailbox" error={error}>
      {messages.length === 0 ? (
        <Hint>Sign-in codes and other e-mail arrive here.</Hint>
      ) : (
        <List disablePadding sx={{maxHeight: 190, overflowY: 'auto'}}>
          {messages.map(({to, subject, text}, index) => {
            const signInCode = /\b\d{6}\b/.exec(text)?.[0];
            return (
              <ListItem
                key={messages.length - index}
                disableGutters
                alignItems="flex-start"
                sx={{gap: 1, py: 0.5}}>
                <Box
                  component="details"
                  sx={{flex: 1, overflowWrap: 'anywhere'}}>
                  <Typography
                    component="summary"
                    variant="body2"
                    sx={{cursor: 'pointer'}}>
                    {subject}
                    <Hint>{to}</Hint>
                  </Typography>
                  <Typography
                    variant="body2"
                    sx={{mt: 1, whiteSpace: 'pre-wrap'}}>
                    {text}
                  </Typography>
                </Box>
                {signInCode && <CopyButton text={signInCode} />}
              </ListItem>
            );
          })}
        </List>
      )}
    </Panel>
  );
}
