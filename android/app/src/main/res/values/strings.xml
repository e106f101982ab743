<resources>
    <string name="app_name">Gatelight</string>
</resources>
