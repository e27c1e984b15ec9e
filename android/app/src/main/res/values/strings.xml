<resources>
    <string name="app_name">Earsheet</string>
</resources>
