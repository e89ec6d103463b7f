<resources>
    <string name="app_name">Gatebook</string>
</resources>
