<resources>
    <string name="app_name">Sunweeks</string>
</resources>
