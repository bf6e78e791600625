<resources>
    <string name="app_name">Cartpenny</string>
</resources>
