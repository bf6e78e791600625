const ERROR_TEMPLATE = `{{#errorMessage}}<p class="error" role="alert">{{errorMessage}}</p>{{/errorMessage}}`;

export const EMAIL_TEMPLATE = `
<p>Enter the e-mail address of your Cartpenny account, and we'll send a code to check that it's yours.
You'll see what you would lose before your account is deleted.</p>
<form method="post">
  <input type="hidden" name="step" value="email">
  <label for="email">E-mail</label>
  <input id="email" name="email" type="email" autocomplete="email" value="{{email}}" required>
  ${ERROR_TEMPLATE}
  <button>Send code</button>
</form>
<p class="secondary">No account? The code erases the support tickets that you sent as a guest.</p>`;

export const CODE_TEMPLATE = `
<p>We sent a code to <strong>{{email}}</strong>.</p>
<form method="post">
  <input type="hidden" name="step" value="code">
  <input type="hidden" name="email" value="{{email}}">
  <label for="code">6-digit code</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  ${ERROR_TEMPLATE}
  <button>Continue</button>
</form>
<p class="secondary"><a href="">Start again</a></p>`;

export const CONFIRMATION_TEMPLATE = `
<p>This deletes the account of <strong>{{email}}</strong> and can't be undone.</p>
{{#warnings}}
<p><strong>{{title}}</strong>{{#lines}}<br><span class="secondary">{{.}}</span>{{/lines}}</p>
{{/warnings}}
<form method="post">
  <input type="hidden" name="step" value="confirmation">
  <input type="hidden" name="token" value="{{token}}">
  <button class="destructive">Delete my account</button>
</form>
<p class="secondary">To keep your account, close this page.</p>`;

export const DELETED_TEMPLATE = `<p>Your account and its data have been erased, and your devices are signed out.</p>`;

export const NO_ACCOUNT_TEMPLATE = `
<p>No Cartpenny account uses <strong>{{email}}</strong>. Any support tickets with this address have been erased.</p>
<p><a href="">Try another address</a></p>`;
