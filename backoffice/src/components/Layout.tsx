import {AppBar, Box, Button, Toolbar, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {PropsWithChildren, ReactElement} from 'react';
import {NavLink} from 'react-router';
import {signOut} from '../api';

interface LayoutProps {
  links?: {title: string; path: string}[];
  userEmail?: string;
}

const linkStyle = {
  px: 1.5,
  minHeight: 56,
  borderRadius: 0,
  borderBlock: '3px solid transparent',
  '&.active': {borderBottomColor: 'currentColor'},
};

export default function Layout({
  links = [],
  userEmail,
  children,
}: PropsWithChildren<LayoutProps>): ReactElement {
  const signOutMutation = useMutation({mutationFn: signOut});
  return (
    <Box sx={{display: 'flex', flexDirection: 'column', height: '100vh'}}>
      <AppBar position="static" elevation={0} enableColorOnDark>
        <Toolbar
          variant="dense"
          sx={{minHeight: 56, columnGap: 2, flexWrap: 'wrap'}}>
          <Typography sx={{fontSize: 18, fontWeight: 700}}>
            Cartpenny
          </Typography>
          <Box component="nav" sx={{flexGrow: 1}}>
            {links.map(({title, path}) => (
              <Button
                key={path}
                component={NavLink}
                to={path}
                color="inherit"
                sx={linkStyle}>
                {title}
              </Button>
            ))}
          </Box>
          {userEmail && (
            <>
              <Typography variant="body2">{userEmail}</Typography>
              <Button color="inherit" onClick={() => signOutMutation.mutate()}>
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
