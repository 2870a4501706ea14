<resources>
    <string name="app_name">Vizita</string>
</resources>
