<resources>
    <string name="app_name">Nearkeep</string>
</resources>
