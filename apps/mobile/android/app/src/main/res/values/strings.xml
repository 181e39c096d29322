<resources>
    <string name="app_name">Eightcount</string>
</resources>
