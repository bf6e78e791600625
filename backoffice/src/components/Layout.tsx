import {AppBar, Box, Button, Toolbar, Typography} from '@mui/material';
import type {PropsWithChildren, ReactElement} from 'react';
import {signOut} from '../api';
import Navigation from './navigation/Navigation';
import type {SectionLink} from './navigation/SectionMenu';
import {tabStyle} from './navigation/tabStyle';

interface LayoutProps {
  links?: SectionLink[];
  userEmail?: string;
}

export default function Layout({
  links = [],
  userEmail,
  children,
}: PropsWithChildren<LayoutProps>): ReactElement {
  return (
    <Box sx={{display: 'flex', flexDirection: 'column', height: '100vh'}}>
      <AppBar position="static" elevation={0} enableColorOnDark>
        <Toolbar
          variant="dense"
          sx={{minHeight: 56, columnGap: 2, flexWrap: 'wrap'}}>
          <Typography sx={{fontSize: 18, fontWeight: 700}}>
            Cartpenny
          </Typography>
          <Navigation links={links} />
          {userEmail && (
            <>
              <Typography variant="body2" noWrap sx={{maxWidth: 280}}>
                {userEmail}
              </Typography>
              <Button color="inherit" sx={tabStyle} onClick={signOut}>
                Sign out
              </Button>
            </>
          )}
        </Toolbar>
      </AppBar>
      <Box
        component="main"
        sx={{flex: 1, minHeight: 0, overflow: 'auto', px: 3, py: 2}}>
        {children}
      </Box>
    </Box>
  );
}
