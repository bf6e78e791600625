export const tabStyle = {
  px: 1.5,
  minHeight: 56,
  borderRadius: 0,
  borderBlock: '3px solid transparent',
  '&.active': {borderBottomColor: 'currentColor'},
  '&.Mui-focusVisible': {outline: '2px solid', outlineOffset: -6},
};
