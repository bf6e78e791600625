<resources>
    <string name="app_name">Cartpenny</string>
    <string name="receive_failed">Couldn\'t open that. Choose the file from Add receipt in Cartpenny.</string>
</resources>
